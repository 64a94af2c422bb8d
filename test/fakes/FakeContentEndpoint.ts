import { createHash } from 'node:crypto';

import type { Deal, NewsItem } from '@/api/generated';
import type { ContentTopic } from '@/domain/content';

import type { FakeRequest, FakeResponse, FakeServer } from './FakeServer';

const PAGE_SIZE = 20;

/** Serves the list and the lookups of one topic, with cursor pages and ETags. */
export class FakeContentEndpoint<Item extends Deal | NewsItem> {
  readonly responseStatuses: number[] = [];
  private items: Item[] = [];

  constructor(
    private readonly server: FakeServer,
    private readonly topic: ContentTopic,
    items: Item[] = [],
  ) {
    server.setHandler(`GET /${topic}`, (request) => this.sendPage(request));
    this.publishItems(items);
  }

  /** Puts `items` at the start of the list, replacing those that have the same id. */
  publishItems(items: Item[]) {
    items.forEach((item) => this.deleteItem(item));
    this.items.unshift(...items);
    for (const { id } of items) {
      this.server.setHandler(`GET /${this.topic}/${id}`, (request) => this.sendItem(request, id));
    }
  }

  deleteItem({ id }: Item) {
    this.items = this.items.filter((item) => item.id !== id);
  }

  private sendPage(request: FakeRequest) {
    const { category, search = '', cursor = '0' } = request.query;
    const matches = this.items
      .filter((item) => !category || item.category === category)
      .filter((item) => Object.values(item.title).join().includes(search));
    const endIndex = Number(cursor) + PAGE_SIZE;
    return this.sendBody(request, {
      results: matches.slice(Number(cursor), endIndex),
      next: endIndex < matches.length ? String(endIndex) : null,
    });
  }

  private sendItem(request: FakeRequest, id: string) {
    const item = this.items.find((candidate) => candidate.id === id);
    return item
      ? this.sendBody(request, item)
      : { status: 404, body: { code: 'not_found', detail: 'Not found.', fields: {} } };
  }

  private sendBody(request: FakeRequest, body: unknown): FakeResponse {
    const etag = `W/"${createHash('sha256').update(JSON.stringify(body)).digest('hex')}"`;
    const status = request.headers['if-none-match'] === etag ? 304 : 200;
    this.responseStatuses.push(status);
    return { status, body: status === 304 ? '' : body, headers: { etag } };
  }
}
