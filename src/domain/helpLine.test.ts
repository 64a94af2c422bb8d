import { ADVICE_LINES, findLanguageSupport } from './helpLine';

describe('findLanguageSupport', () => {
  it.each([
    ['1955', 'id', 'spoken'],
    ['1955', 'zh-Hans', 'spoken'],
    ['1955', 'fil', 'interpreter'],
    ['1955', 'km', undefined],
    ['1990', 'km', 'officeHours'],
    ['113', 'ja', 'interpreter'],
    ['165', 'en', undefined],
  ] as const)('for line %s and language %s is %s', (number, language, expectedSupport) => {
    const helpLine = ADVICE_LINES.find((candidate) => candidate.number === number)!;

    expect(findLanguageSupport(helpLine, language)).toBe(expectedSupport);
  });
});
