export * from './drafts';
export * from './entitlement';
export * from './outbox';
export * from './photos';
export * from './preferences';
export * from './records';
export * from './sync';
export * from './vehicles';
