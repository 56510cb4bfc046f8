// react-native-web ships no types. This is the part of it that React Native lacks.
declare module 'react-native-web' {
  export const InteractionManager: { setDeadline(ms: number): void };
}
