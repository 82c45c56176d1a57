import { closeTestConnections } from '../testBackend';

afterAll(closeTestConnections);
