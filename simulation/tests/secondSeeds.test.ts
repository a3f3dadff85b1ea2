import { testSeeds } from './testing/seeds';

testSeeds(101, 200);
