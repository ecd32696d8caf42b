import type {Translations} from '../en';

export const schedule: Translations['schedule'] = {
  openNow: 'Abierto ahora',
  closesSoon: 'Cierra pronto',
  closed: {
    hours: 'Cerrado',
    closure: 'Cerrado temporalmente',
    season: 'Fuera de temporada',
  },
  reportedClosed: 'Reportado como cerrado',
  notListed: 'Horario no disponible',
  notListedForCategory: 'Sin horario para este servicio',
  noUpcomingDates: 'No hay próximas fechas',
  allDay: '24 horas',
  until: 'hasta {{time}}',
  untilWeekday: 'hasta el {{weekday}}, {{time}}',
  opensToday: 'Abre hoy, {{time}}',
  opensOnWeekday: 'Abre el {{weekday}}, {{time}}',
  opensOnDate: 'Abre el {{date}}, {{time}}',
  weekOrdinals: ['1.º', '2.º', '3.º', '4.º', '5.º'],
  lastWeek: 'último',
  weeksOfMonth: '{{weeks}} del mes',
  months: 'solo {{months}}',
  season: 'Temporada: {{dates}}',
  laterClosures: 'y otras fechas más adelante',
  closures: 'Cerrado: {{dates}}',
};
