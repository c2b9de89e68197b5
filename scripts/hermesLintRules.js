const message = 'Hermes lacks this API; Node and browser tests do not detect that.';
const MISSING_METHODS = [
  ...['toSorted', 'toBase64', 'fromBase64', 'throwIfAborted', 'isWellFormed', 'toWellFormed'],
  ...['union', 'intersection', 'difference', 'symmetricDifference'],
  ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
];

/** ESLint rules that ban APIs which compile but fail on a phone. */
module.exports = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'FinalizationRegistry', 'Iterator'].map((name) => ({ name, message })),
  ],
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: '^expo-file-system$',
          importNamePattern: 'Async$|^create(DownloadResumable|UploadTask)$',
          message: 'The legacy functions always throw; use File and Directory.',
        },
        { regex: '^expo-.*/legacy$', message: 'Use the current API.' },
      ],
    },
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...['saveToLibraryAsync', 'createAssetAsync'].map((property) => ({
      property,
      message: 'It always throws; use Asset.create.',
    })),
    ...['pickFileAsync', 'runAsync', 'withTransactionAsync', 'withExclusiveTransactionAsync'].map(
      (property) => ({ property, message: 'It hides the cause of a failure.' }),
    ),
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'Promise.withResolvers',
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
