import { bundleServer } from './bundle-server';

await bundleServer('services/api/dist');
