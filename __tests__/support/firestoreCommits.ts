const LoopbackRequest = global.XMLHttpRequest;

afterEach(() => {
  global.XMLHttpRequest = LoopbackRequest;
});

/**
 * Suspends the next Firestore commit whose body contains `bodyPart`, and resolves with its controls.
 * Firestore commits over XMLHttpRequest, which `interceptRequests` does not cover.
 */
export function interceptNextCommit(bodyPart) {
  return new Promise(resolve => {
    global.XMLHttpRequest = class extends LoopbackRequest {
      requestHeaders = {};

      open(method, url, ...options) {
        this.requestUrl = url;
        super.open(method, url, ...options);
      }

      setRequestHeader(name, value) {
        this.requestHeaders[name] = value;
        super.setRequestHeader(name, value);
      }

      send(body) {
        const { requestUrl, requestHeaders: headers } = this;
        if (!requestUrl.includes(':commit') || !body.includes(bodyPart)) {
          super.send(body);
          return;
        }
        global.XMLHttpRequest = LoopbackRequest;
        resolve({
          resumeRequest: () => super.send(body),
          deliverWithoutResponse: () =>
            fetch(requestUrl, { method: 'POST', headers, body }),
          dropConnection: () => {
            this.readyState = LoopbackRequest.DONE;
            this.onreadystatechange();
          },
        });
      }
    };
  });
}
