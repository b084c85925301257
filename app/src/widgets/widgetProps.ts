import { appName, url } from './widgetIdentity.json';
import { BUDGET_LEVEL_COLORS } from '../constants/budgetColors';
import palette from '../constants/palette.json';
import type { WidgetEntry } from '../services/HomeWidget';

export type HexColor = `#${string}`;

/** Flat and without undefined values, because iOS stores the props in a property list. */
export interface WidgetProps {
  url: string;
  title: string;
  amount: string;
  note: string;
  /** Empty when there is no budget. */
  budgetLabel: string;
  budgetRatio: number;
  accentColor: HexColor;
  backgroundColor: HexColor;
  trackColor: HexColor;
  textColor: HexColor;
  secondaryTextColor: HexColor;
}

/** The widget looks like Home's header, which is the same in both colour schemes. */
const COLORS = palette.dark as Record<keyof typeof palette.dark, HexColor>;

/** Without `entry`, as after Delete all data, the widget shows only the app's name. */
export function createWidgetProps(entry?: WidgetEntry): WidgetProps {
  return {
    url,
    title: entry?.title ?? '',
    amount: entry?.amount ?? appName,
    note: entry?.note ?? '',
    budgetLabel: entry?.budget?.label ?? '',
    budgetRatio: entry?.budget?.ratio ?? 0,
    accentColor: COLORS[BUDGET_LEVEL_COLORS[entry?.budget?.level ?? 'normal']],
    backgroundColor: COLORS.header,
    trackColor: COLORS.headerTrack,
    textColor: COLORS.headerText,
    secondaryTextColor: COLORS.headerTextSecondary,
  };
}
