export type PinMapProps = object;
