import type {Translations} from '../en';
import {calendar} from './calendar';
import {common} from './common';
import {handout} from './handout';
import {help} from './help';
import {map} from './map';
import {nearby} from './nearby';
import {resource} from './resource';
import {resourceForm} from './resourceForm';
import {saved} from './saved';
import {schedule} from './schedule';
import {settings} from './settings';
import {suggestions} from './suggestions';
import {vocabulary} from './vocabulary';
import {website} from './website';

export const es: Translations = {
  calendar,
  common,
  handout,
  help,
  map,
  nearby,
  resource,
  resourceForm,
  saved,
  schedule,
  settings,
  suggestions,
  vocabulary,
  website,
};
