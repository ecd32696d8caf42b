import type {Translations} from '../en';

export const handout: Translations['handout'] = {
  title: 'Crear un volante',
  open: 'Volante',
  openLabel: 'Volante: compartir o imprimir una lista de sitios',
  intro:
    'Elige hasta {{limit}} sitios. El volante nunca muestra la dirección que buscaste.',
  language: 'Idioma del volante',
  selection: 'Elegidos: {{selectedCount}}',
  selectFirst: 'Elegir los primeros {{limit}}',
  selectAll: 'Elegir todos',
  clear: 'Borrar',
  limitReached: 'En un volante caben hasta {{limit}} sitios.',
  selectionRequired: 'Primero elige al menos un sitio.',
  share: 'Compartir',
  print: 'Imprimir',
  printFailed: 'No pudimos imprimir. Intenta compartirlo.',
  empty: {
    title: 'No hay sitios para elegir',
    message: 'Primero busca en una zona o guarda algunos sitios.',
  },
  sheet: {
    title: 'Comida gratis cerca de ti',
    subtitle:
      'Datos del {{date}}. Los horarios pueden cambiar; llama antes si puedes.',
    qrCodeCaption: 'Escanea para ver la ruta y el horario actual',
    footer: '¿Necesitas más ayuda? Llama al {{number}}. Es gratis.',
    noStreet: 'Sin calle registrada ({{area}}). En un mapa: {{position}}',
    staleWarningWithoutPhone:
      'Sin verificar en más de un año. Pregunta antes al {{number}}.',
    staleWarning: 'Sin verificar en más de un año. Llama antes.',
  },
};
