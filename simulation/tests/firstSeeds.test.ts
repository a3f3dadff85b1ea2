import { testSeeds } from './testing/seeds';

testSeeds(1, 100);
