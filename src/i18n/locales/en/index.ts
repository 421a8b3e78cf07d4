import account from './account.json';
import classes from './classes.json';
import common from './common.json';
import home from './home.json';
import register from './register.json';
import settings from './settings.json';

export default { common, account, classes, home, register, settings };
