// A Babel plugin. Metro serves `import()` from the one bundle on phones; Jest would want ES modules.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return;
      path.replaceWith(template.expression.ast`
        Promise.resolve().then(() => require(${path.node.arguments[0]}))
          .then((loaded) => (loaded.__esModule ? loaded : { ...loaded, default: loaded }))`);
    },
  },
});
