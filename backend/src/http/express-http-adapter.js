import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';

/**
 * Express sets the prototypes of each request and response to `app.request` and `app.response`, and V8
 * deoptimizes an object whose prototype changes. This server creates both with those prototypes.
 */
export class ExpressHttpAdapter extends ExpressAdapter {
  initHttpServer() {
    const app = this.getInstance();
    const Request = createSubclass(IncomingMessage, app.request);
    const Response = createSubclass(ServerResponse, app.response);
    app.request = Request.prototype;
    app.response = Response.prototype;
    this.setHttpServer(createServer({ IncomingMessage: Request, ServerResponse: Response }, app));
  }
}

function createSubclass(NodeClass, expressPrototype) {
  class Subclass extends NodeClass {}
  Object.setPrototypeOf(Subclass.prototype, expressPrototype);
  return Subclass;
}
