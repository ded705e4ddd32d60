import type { Services } from '../adapters/services';
import type { HttpClient } from './http-client';
import { createHttpContentService } from './http-content-service';

export function createHttpServices(client: HttpClient): Services {
  return {
    contentService: createHttpContentService(client),
  };
}
