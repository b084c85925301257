import type { CategoryKey } from '@tallyroll/common/categories';

/**
 * OpenStreetMap tag values by category, in order of precedence: a supermarket chain that also has fuel
 * stations is a supermarket, and a fuel chain that also has convenience stores is a fuel station.
 */
const PLACE_TYPES: [CategoryKey, string][] = [
  ['groceries', 'supermarket wholesale'],
  ['shopping', 'department_store variety_store'],
  ['household', 'doityourself furniture hardware'],
  ['transport', 'fuel'],
  ['health', 'pharmacy'],
  ['personalCare', 'chemist cosmetics perfumery beauty hairdresser hairdresser_supply massage'],
  ['eatingOut', 'fast_food restaurant cafe pub bar ice_cream'],
  [
    'groceries',
    `convenience bakery pastry butcher greengrocer deli dairy cheese seafood frozen_food health_food alcohol
    wine beverages confectionery chocolate coffee tea nuts spices`,
  ],
  ['travel', 'hotel motel hostel caravan_site travel_agency car_rental'],
  ['utilities', 'telecommunication gas'],
  [
    'household',
    `houseware household_linen interior_decoration bed kitchen bathroom_furnishing garden_centre paint tiles
    flooring carpet lighting appliance trade pet veterinary laundry dry_cleaning locksmith`,
  ],
  [
    'health',
    `optician hearing_aids medical_supply nutrition_supplements herbalist dentist doctors clinic hospital
    laboratory sample_collection physiotherapist fitness_centre sports_centre`,
  ],
  [
    'transport',
    `charging_station parking car car_repair car_parts car_wash car_sharing tyres motorcycle
    vehicle_inspection`,
  ],
  [
    'entertainment',
    `cinema theme_park bowling_alley trampoline_park amusement_arcade karaoke_box casino bookmaker lottery
    ticket video_games`,
  ],
  [
    'education',
    'school university prep_school language_school music_school driving_school kindergarten childcare',
  ],
  ['housing', 'estate_agent storage_rental'],
  [
    'shopping',
    `clothes shoes electronics computer mobile_phone books stationery toys sports outdoor jewelry watches gift
    florist bag leather fashion_accessories baby_goods bicycle craft fabric photo camera hifi music games
    musical_instrument second_hand charity newsagent kiosk tobacco e-cigarette catalogue party copyshop`,
  ],
];

/** Banks are absent on purpose: receipts and statements print their names although they are not the seller. */
export const CATEGORIES_BY_PLACE_TYPE = new Map(
  PLACE_TYPES.flatMap(([category, types]) => types.split(/\s+/).map((type) => [type, category] as const)),
);
