import type {Translations} from '../en';

export const calendar: Translations['calendar'] = {
  weekdays: {
    long: [
      'domingo',
      'lunes',
      'martes',
      'miércoles',
      'jueves',
      'viernes',
      'sábado',
    ],
    short: ['dom', 'lun', 'mar', 'mié', 'jue', 'vie', 'sáb'],
  },
  months: [
    'ene',
    'feb',
    'mar',
    'abr',
    'may',
    'jun',
    'jul',
    'ago',
    'sep',
    'oct',
    'nov',
    'dic',
  ],
  monthDay: '{{day}} de {{month}}',
  monthDayYear: '{{day}} de {{month}} de {{year}}',
  weekdayMonthDay: '{{weekday}} {{day}} de {{month}}',
  morningTime: '{{time}} a.m.',
  afternoonTime: '{{time}} p.m.',
  today: 'Hoy',
  tomorrow: 'Mañana',
};
