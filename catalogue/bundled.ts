// Written by `npm run catalogue:publish`.
import file0 from './published/catalogue/manifest.json';
import file1 from './published/catalogue/daikin-2027.01.06.json';
import file2 from './published/catalogue/fujitsu-atlantic-2027.01.06.json';
import file3 from './published/catalogue/gree-2027.01.06.json';
import file4 from './published/catalogue/haier-2027.01.06.json';
import file5 from './published/catalogue/hitachi-2027.01.06.json';
import file6 from './published/catalogue/lg-2027.01.06.json';
import file7 from './published/catalogue/mitsubishi-electric-2027.01.06.json';
import file8 from './published/catalogue/mitsubishi-heavy-2027.01.06.json';
import file9 from './published/catalogue/panasonic-2027.01.06.json';
import file10 from './published/catalogue/samsung-2027.01.06.json';
import file11 from './published/catalogue/toshiba-2027.01.06.json';
import file12 from './published/diagnostics/2027.01.06.json';

export const bundledFiles: Record<string, unknown> = {
  'catalogue/manifest.json': file0,
  'catalogue/daikin-2027.01.06.json': file1,
  'catalogue/fujitsu-atlantic-2027.01.06.json': file2,
  'catalogue/gree-2027.01.06.json': file3,
  'catalogue/haier-2027.01.06.json': file4,
  'catalogue/hitachi-2027.01.06.json': file5,
  'catalogue/lg-2027.01.06.json': file6,
  'catalogue/mitsubishi-electric-2027.01.06.json': file7,
  'catalogue/mitsubishi-heavy-2027.01.06.json': file8,
  'catalogue/panasonic-2027.01.06.json': file9,
  'catalogue/samsung-2027.01.06.json': file10,
  'catalogue/toshiba-2027.01.06.json': file11,
  'diagnostics/2027.01.06.json': file12,
};
