import { normalizeName } from '../../src/screening/normalize-name';

test.each([
  ['kestrel', 'KESTREL'],
  ['  de la\tCruz ', 'DELACRUZ'],
  ["O'Neil-St. John", 'ONEILSTJOHN'],
  ['O’Neil', 'ONEIL'],
  ['Kaʻiulani', 'KAIULANI'],
  ['Nguyễn', 'NGUYEN'],
  ['Pen\u0303a', 'PENA'],
  ['Łukasz Sørensen', 'LUKASZSORENSEN'],
  ['Weiß', 'WEISS'],
  ['WEIẞ', 'WEISS'],
  ['Yıldız', 'YILDIZ'],
  ['Иванов', 'ИВАНОВ'],
  ['李', '李'],
  ['(?)', ''],
])('normalizeName(%j) is %j', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});
