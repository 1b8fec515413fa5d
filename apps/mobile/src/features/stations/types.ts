import type { Schemas } from '../../api/types';

export type Station = Schemas['Station'];
export type StationWarning = Station['warnings'][number];
export type StationImport = Schemas['StationImport'];
export type ImportOptions = Omit<Schemas['StationFileRequest'], 'file'>;

/** A station with the key that the server returns only once. */
export type KeyedStation = Schemas['KeyedStation'];
