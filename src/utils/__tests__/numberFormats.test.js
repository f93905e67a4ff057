import { formatPercentage, formatWholeMoney } from '../numberFormats';

describe('with the half-even Intl.NumberFormat of Hermes on iOS', () => {
  const { NumberFormat } = Intl;

  beforeEach(() => {
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) => new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
      );
  });

  test.each([
    [62.5, 0, '63%'],
    [6.25, 1, '6.3%'],
    [62.4, 0, '62%'],
  ])('the percentage %d with %d fraction digits is %s', (percentage, fractionDigits, expected) => {
    expect(formatPercentage(percentage, fractionDigits)).toBe(expected);
  });

  test('a whole amount is rounded half up', () => {
    expect(formatWholeMoney('670.50', 'EUR')).toBe('€671');
  });
});
