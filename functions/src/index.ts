import './common/firebaseApp';

export * from './common';
export * from './account';
export * from './activities';
export * from './history';
export * from './sources';
export * from './social';
export * from './stories';
export * from './territories';
export * from './races';
export * from './routes';
export * from './coach';
export * from './premium';
