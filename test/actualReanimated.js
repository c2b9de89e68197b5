// expo-router's testing library replaces Reanimated with its mock, which lacks exports that
// react-native-sortables needs. The real module runs on the worklets mock.
module.exports = jest.requireActual('react-native-reanimated');
