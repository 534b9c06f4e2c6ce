import { parseFileName, sanitizeFileName } from './fileNames';

test.each([
  ['attachment; filename=stok.xlsx', 'stok.xlsx'],
  ['attachment; filename="a b.pdf"', 'a b.pdf'],
  ["attachment; filename=Is.pdf; filename*=UTF-8''%C4%B0%C5%9F.pdf", 'İş.pdf'],
  [undefined, undefined],
])('the header %s names %s', (header, expected) => {
  expect(parseFileName(header)).toBe(expected);
});

test.each([
  ['Boru 1/2" #3.png', 'Boru-1-2-3.png'],
  ['Rapor 04.01 - 10.01.xlsx', 'Rapor-04.01-10.01.xlsx'],
  ['../Çelik.png', 'Çelik.png'],
  [`${'a'.repeat(300)}.png`, `${'a'.repeat(96)}.png`],
])('the name %s is made safe', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});
