import { type Language, LANGUAGES } from '@tallyroll/common/languages';

import { i18n } from '../src/i18n/i18n';
import { name as widgetName } from '../src/widgets/widgetIdentity.json';

const INTENT_STRING_NAMES = ['title', 'description', 'merchant', 'amount', 'card'] as const;

export const PERMISSION_PROMPTS: Record<Language, { camera: string; photos: string }> = {
  en: {
    camera: 'Tallyroll uses the camera to photograph your receipts.',
    photos: 'Tallyroll opens only the receipt photos that you choose.',
  },
  uk: {
    camera: 'Tallyroll використовує камеру, щоб фотографувати ваші чеки.',
    photos: 'Tallyroll відкриває лише ті фото чеків, які ви виберете.',
  },
  ru: {
    camera: 'Tallyroll использует камеру, чтобы фотографировать ваши чеки.',
    photos: 'Tallyroll открывает только те фото чеков, которые вы выберете.',
  },
  es: {
    camera: 'Tallyroll usa la cámara para fotografiar tus tiques.',
    photos: 'Tallyroll solo abre las fotos de tiques que tú elijas.',
  },
  pt: {
    camera: 'O Tallyroll usa a câmera para fotografar seus recibos.',
    photos: 'O Tallyroll abre apenas as fotos de recibos que você escolher.',
  },
  de: {
    camera: 'Tallyroll nutzt die Kamera, um deine Kassenbons zu fotografieren.',
    photos: 'Tallyroll öffnet nur die Fotos von Kassenbons, die du auswählst.',
  },
  fr: {
    camera: 'Tallyroll utilise l’appareil photo pour photographier vos tickets de caisse.',
    photos: 'Tallyroll n’ouvre que les photos de tickets que vous choisissez.',
  },
  it: {
    camera: 'Tallyroll usa la fotocamera per fotografare i tuoi scontrini.',
    photos: 'Tallyroll apre solo le foto degli scontrini che scegli tu.',
  },
};

/** Android words its permission prompts itself. Expo does not escape the values, so none may hold `"`. */
function createIosStrings(language: Language) {
  const t = i18n.getFixedT(language);
  return {
    NSCameraUsageDescription: PERMISSION_PROMPTS[language].camera,
    NSPhotoLibraryUsageDescription: PERMISSION_PROMPTS[language].photos,
    'Localizable.strings': Object.fromEntries(
      INTENT_STRING_NAMES.map((name) => [`logPayment.${name}`, t(`applePay.intent.${name}`)]),
    ),
  };
}

/** The key is the resource name that react-native-android-widget gives the widget's description. */
function createAndroidStrings(language: Language) {
  return {
    [`widget_${widgetName.toLowerCase()}_description`]: i18n.t('budget.widget.description', {
      lng: language,
    }),
  };
}

/** The text that the system shows for the app: permission prompts, the Shortcuts action and the widget picker. */
export const nativeLocales = Object.fromEntries(
  LANGUAGES.map((language) => [
    language,
    { ios: createIosStrings(language), android: createAndroidStrings(language) },
  ]),
);
