export const HEAD_OFFICE = {
  name: 'Head Office',
  lat: 12.9716,
  lng: 77.5946,
  radius_m: 150,
};

export const DEPOT = {
  name: 'Depot',
  lat: 13.0285,
  lng: 77.5197,
  radius_m: 300,
};

/** About 30 m from the centre of `HEAD_OFFICE`. */
export const HEAD_OFFICE_ENTRANCE = { lat: 12.9718, lng: 77.5948 };
