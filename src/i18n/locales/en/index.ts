import absence from './absence.json';
import account from './account.json';
import calendar from './calendar.json';
import classes from './classes.json';
import common from './common.json';
import exporter from './exporter.json';
import home from './home.json';
import homework from './homework.json';
import importer from './importer.json';
import invite from './invite.json';
import join from './join.json';
import lock from './lock.json';
import member from './member.json';
import notice from './notice.json';
import notification from './notification.json';
import office from './office.json';
import quiz from './quiz.json';
import register from './register.json';
import resource from './resource.json';
import settings from './settings.json';
import verse from './verse.json';

export default {
  absence,
  account,
  calendar,
  classes,
  common,
  exporter,
  home,
  homework,
  importer,
  invite,
  join,
  lock,
  member,
  notice,
  notification,
  office,
  quiz,
  register,
  resource,
  settings,
  verse,
};
