export interface MapParts {}
