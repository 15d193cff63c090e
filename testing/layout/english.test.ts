import { testScreens } from './testScreens';

testScreens('en');
