export interface SerialService {
  serviceUuid: string;
  notifyCharacteristicUuid: string;
}

/** In order of preference. The library reports UUIDs in this form: 128 bits, lower case. */
export const SERIAL_SERVICES: SerialService[] = [
  // Nordic UART
  {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    notifyCharacteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  // HM-10
  {
    serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
    notifyCharacteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  },
];
