import { defineScene } from '../support/scene';

defineScene('garage', { dataset: 'sample' });
