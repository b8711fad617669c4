import { syntaxFaults } from '../syntax';

const SAMPLES = {
  'a.kt': 'fun twice(value: Int): Int {\n  return listOf(value, value).sum()\n}\n',
  'a.swift': 'func twice(value: Int) -> Int {\n  return sum(value, value)\n}\n',
};

test.each(Object.entries(SAMPLES))(
  '%s passes whole, and fails with a bracket gone',
  (path, source) => {
    expect(syntaxFaults(path, source)).toEqual([]);
    for (const bracket of '(){}')
      expect(syntaxFaults(path, source.replace(bracket, ''))).not.toEqual([]);
  }
);
