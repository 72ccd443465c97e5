import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { describe, expect, test, vi } from 'vitest';
import { createTestLibraries } from '../../../test/stand-ins/phone-libraries';
import { ScaledPage } from './ScaledPage';
import { createViews } from './views';

const PAGE = { id: 'alerts', url: 'https://alerts.example/a', widthPx: 1920, heightPx: 1080 };

const renderComponent = (component, props?) => renderToStaticMarkup(createElement(component, props));
const getLastProps = (component) => component.mock.lastCall[0];

function createFixture() {
  const libraries = createTestLibraries('android');
  return { ...libraries, views: createViews(libraries, libraries.nitro.objects.CameraBridge) };
}

function renderPage(platform, scale = 0.5) {
  const libraries = createTestLibraries(platform);
  renderComponent(ScaledPage, { page: PAGE, libraries, scale });
  return { webView: getLastProps(libraries.WebView), container: getLastProps(libraries.reactNative.View) };
}

test('each preview has a renderer of its own', () => {
  const { views, NativeFrameRendererView } = createFixture();
  renderComponent(views.Preview);
  renderComponent(views.Preview);
  const [[first], [second]] = NativeFrameRendererView.mock.calls;
  expect(first.renderer).not.toBe(second.renderer);
});

test('a remote image gets its URL and its error handler', () => {
  const { views, reactNative } = createFixture();
  const onError = vi.fn();
  renderComponent(views.RemoteImage, { url: PAGE.url, onError });
  expect(getLastProps(reactNative.Image)).toMatchObject({ source: { uri: PAGE.url }, onError });
});

test('a tile opens no page before it has a size', () => {
  const { views, WebView } = createFixture();
  renderComponent(views.WebTile, { page: PAGE });
  expect(WebView).not.toHaveBeenCalled();
});

describe.each(['android', 'ios'])("a tile's page on %s", (platform) => {
  test('gets no bridge, files, camera or microphone', () => {
    const { webView } = renderPage(platform);
    expect(webView).toMatchObject({ allowFileAccess: false, mediaCapturePermissionGrantType: 'deny' });
    expect(webView.onMessage).toBeUndefined();
  });

  test('cannot open another app', () => {
    expect(renderPage(platform).webView.onShouldStartLoadWithRequest({ url: 'tel:123' })).toBe(false);
  });

  test('is shrunk by a transform below the smallest zoom', () => {
    const { container } = renderPage(platform, 0.125);
    expect(container.style).toEqual({ width: 480, height: 270, transform: [{ scale: 0.5 }] });
  });
});
