export const T = (name: string, value: number) => Number(process.env[name] ?? value);
