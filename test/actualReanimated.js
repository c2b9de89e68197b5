// expo-router's testing library replaces Reanimated with its mock, which lacks exports that
// the app uses. The real module runs on the worklets mock.
module.exports = jest.requireActual('react-native-reanimated');
