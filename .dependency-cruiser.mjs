/** The directories of src/. Each imports only those after it. */
const LAYERS = ['phone', 'app', 'shell', 'features', 'stream', 'services', 'ui', 'lib'];

/** The dev page cannot run these, so the app reaches them through `Services`. */
const DEVICE_ONLY_PACKAGES = [
  'expo-battery',
  'expo-brightness',
  'expo-file-system',
  'expo-keep-awake',
  'expo-screen-orientation',
  'expo-sensors',
  'expo-sharing',
  'expo-speech',
  'react-native-keychain',
  'react-native-nitro-modules',
  'react-native-vision-camera',
  'react-native-webview',
  'react-native-zeroconf',
];

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: [
    ...LAYERS.slice(1).map((layer) => ({
      name: `no-upward-import-from-${layer}`,
      severity: 'error',
      from: { path: `^src/${layer}/` },
      to: { path: LAYERS.slice(0, LAYERS.indexOf(layer)).map((upperLayer) => `^src/${upperLayer}/`) },
    })),
    {
      name: 'no-source-outside-layers',
      severity: 'error',
      from: {},
      to: { path: '^src/', pathNot: LAYERS.map((layer) => `^src/${layer}/`) },
    },
    {
      name: 'no-app-import-from-modules',
      severity: 'error',
      from: { path: '^modules/' },
      to: { path: '^src/' },
    },
    {
      name: 'no-device-library-outside-phone',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/phone/' },
      to: {
        path: [
          ...DEVICE_ONLY_PACKAGES.map((name) => `^node_modules/${name}/`),
          '^modules/stream-engine/src/native\\.ts$',
        ],
      },
    },
    {
      name: 'no-development-code',
      severity: 'error',
      from: { path: '^(src|modules)/' },
      to: { path: ['^(dev|test|bench|scripts)/', '\\.test\\.tsx?$'] },
    },
    { name: 'no-circular', severity: 'error', from: {}, to: { circular: true } },
    // An unresolved import would pass every rule above.
    { name: 'no-unresolvable', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    doNotFollow: { path: ['node_modules', '\\.test\\.tsx?$'] },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
