import type {Translations} from '../en';

export const website: Translations['website'] = {
  mapLabel: 'Mapa. Usa las flechas para moverlo.',
  markersLabel: 'Sitios en el mapa. Usa las flechas para elegir uno.',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
};
