export interface HomeWidget {
  clear(): Promise<void>;
}
