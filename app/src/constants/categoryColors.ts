import type { CategoryColor } from '../domain/ledger/category';

export const CATEGORY_COLOR_VALUES: Record<CategoryColor, { light: string; dark: string }> = {
  green: { light: '#1E9E57', dark: '#3CCB7F' },
  orange: { light: '#E8590C', dark: '#FF8A47' },
  blue: { light: '#1C7ED6', dark: '#4DABF7' },
  brown: { light: '#96603A', dark: '#CF9A72' },
  amber: { light: '#B98300', dark: '#FCC419' },
  violet: { light: '#7048E8', dark: '#A58BFA' },
  teal: { light: '#0C8599', dark: '#3BC9DB' },
  fuchsia: { light: '#AE3EC9', dark: '#DA77F2' },
  indigo: { light: '#3B4BC4', dark: '#8597FC' },
  red: { light: '#E03131', dark: '#FF7B7B' },
  pink: { light: '#C2255C', dark: '#F783AC' },
  sky: { light: '#0A95CC', dark: '#7CD4FD' },
  olive: { light: '#66900B', dark: '#A9E34B' },
  slate: { light: '#52657A', dark: '#9FB3C8' },
  emerald: { light: '#087F5B', dark: '#38D9A9' },
  gray: { light: '#7A7A7A', dark: '#A8A8A8' },
};
