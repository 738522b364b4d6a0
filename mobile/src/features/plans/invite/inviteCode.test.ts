import { generateInviteCode, parseInviteInput } from './inviteCode';

it.each([
  'ABCD234XYZ',
  ' abcd2-34xyz\n',
  'https://seenthere.example/join/ABCD234XYZ',
  'https://seenthere.example/join/abcd234xyz/?source=chat',
  'seenthere://join/ABCD234XYZ',
  'Plan “제주” with me on SeenThere: https://seenthere.example/join/ABCD234XYZ',
])('finds the code in %p', (text) => {
  expect(parseInviteInput(text)).toBe('ABCD234XYZ');
});

it.each(['', 'ABCD234XY', 'ABCD234XYZ2', 'ABCD234XY0', 'https://seenthere.example/join/ABC'])(
  'finds no code in %p',
  (text) => {
    expect(parseInviteInput(text)).toBeNull();
  },
);

it('generates codes that it accepts', () => {
  const code = generateInviteCode();

  expect(parseInviteInput(code)).toBe(code);
});

it('generates a different code each time', () => {
  expect(new Set(Array.from({ length: 100 }, generateInviteCode)).size).toBe(100);
});
