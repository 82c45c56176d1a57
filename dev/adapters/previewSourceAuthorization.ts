import type { SourceAuthorization } from '../../src/adapters/sourceAuthorization';

/**
 * A browser cannot follow a link to the app's scheme. This shows the stand-in's consent page in a
 * frame and asks it to post the return URL as a message instead.
 */
export const previewSourceAuthorization: SourceAuthorization = {
  authorize(authorizationUrl, returnUrl) {
    const frame = document.createElement('iframe');
    frame.title = 'Consent page';
    frame.src = `${authorizationUrl}&response_mode=web_message`;
    frame.style.cssText =
      'position:fixed;inset:0;width:100%;height:100%;border:0;background:Canvas';
    document.body.append(frame);

    return new Promise((resolve) => {
      window.addEventListener('message', function handleMessage({ source, data }) {
        if (source !== frame.contentWindow || !String(data).startsWith(returnUrl)) return;
        window.removeEventListener('message', handleMessage);
        frame.remove();
        resolve(data);
      });
    });
  },
};
