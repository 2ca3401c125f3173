/** Calls the real server. Each method returns the JSON body, and throws on an error status. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  get(path: string) {
    return this.sendRequest('GET', path);
  }

  post(path: string, body?: object) {
    return this.sendRequest('POST', path, body);
  }

  put(path: string, body?: object) {
    return this.sendRequest('PUT', path, body);
  }

  patch(path: string, body?: object) {
    return this.sendRequest('PATCH', path, body);
  }

  delete(path: string) {
    return this.sendRequest('DELETE', path);
  }

  uploadCsv(path: string, content: string) {
    const form = new FormData();
    form.append('file', new Blob([content], { type: 'text/csv' }), 'upload.csv');
    return this.sendRequest('POST', path, form);
  }

  private async sendRequest(method: string, path: string, body?: object) {
    const isForm = body instanceof FormData;
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body && !isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const content = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${content}`);
    return content ? JSON.parse(content) : null;
  }
}
