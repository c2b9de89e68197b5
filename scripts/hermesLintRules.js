const message = 'Hermes lacks this API; Node and browser tests do not detect that.';

/** ESLint rules that ban APIs which compile but fail on a phone. */
module.exports = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'Iterator'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'toBase64', 'fromBase64', 'throwIfAborted'].map((property) => ({
      property,
      message,
    })),
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'RegExp.escape',
      'Intl.Segmenter',
      'Intl.PluralRules',
      'Intl.RelativeTimeFormat',
      'Intl.ListFormat',
    ].map((name) => ({ object: name.split('.')[0], property: name.split('.')[1], message })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      // An iterator helper on the result of keys(), values() or entries().
      selector:
        'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
      message,
    },
    { selector: 'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]', message },
  ],
};
