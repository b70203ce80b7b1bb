import fs from 'fs';
import path from 'path';
import glyphMap from 'react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');
const ICON_LITERAL = /(?:[iI]con(?:=|: | = )|<Icon name=)['"]([a-z0-9-]+)['"]/g;

test('every literal icon name has a glyph', () => {
  const iconNames = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) => [...fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(ICON_LITERAL)])
    .map(([, iconName]) => iconName);

  expect(iconNames).toContain('chevron-right');
  expect(iconNames.filter((iconName) => !(iconName in glyphMap))).toEqual([]);
});
