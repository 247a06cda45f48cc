export interface Room {
  name: string;
  areaM2: number;
  heightM: number;
  indoorTempC: number;
  coefWm3K: number;
}
