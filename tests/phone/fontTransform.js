// A font asset becomes its path, from which the stand-in for expo-asset reads the real file.
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
