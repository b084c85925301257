import { Platform } from 'react-native';

/** A keypad with a minus sign, which the decimal pad of iOS lacks. */
export const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
