import { Platform, type ViewStyle } from 'react-native';

/** Applies CSS that React Native's styles lack, in a browser only. */
export const getWebStyle = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});
