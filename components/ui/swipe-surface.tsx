// A phone needs no help to tell a swipe from a scroll or a press.
export { View as SwipeSurface } from 'react-native';
