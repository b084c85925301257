export interface Field {
  value: string | null;
  confidence: number;
}

export const UNREADABLE_FIELD: Field = { value: null, confidence: 0 };
