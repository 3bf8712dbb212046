import type { SeedFiles } from '../harness/options';
import { bitmap, font, sound } from './media';

const loaded = 'await new Promise((resume) => addEventListener("load", resume));';
const settled =
  'const settled = (it) => new Promise((resume) => { it.onload = it.onerror = it.onloadedmetadata = (event) => resume(event.type); });';

/** Each site logs "done" last. */
export const sites: Record<string, SeedFiles> = {
  styles: {
    'index.html': `<!doctype html><html lang="en"><head><title>Styles</title>
      <link rel="stylesheet" href="css/main.css"><link rel=stylesheet href='print.css' media=print>
      <style>@import "css/late.css" screen; p::after { content: "url(not-a-file.png)" }</style></head>
      <body><h1>Café menu</h1><p class="logo"></p><span style='content: url("img/a (1).bmp")'></span><code>iiii</code>
      <script type="module">${loaded} await document.fonts.ready;
        console.log([...document.fonts].map((face) => face.status).join(), document.styleSheets[0].cssRules.length);
        console.log('done')</script>`,
    'css/main.css': `\uFEFF@import url(parts/base.css); /* url(comment.png) */
      @font-face { font-family: Own; src: url('../own.ttf?v=1#x') format('truetype') }
      code { font: 30px Own; display: inline-block } .logo { content: url( ../img/a\\ \\(1\\).bmp ) }`,
    'css/parts/base.css': '@import "../main.css";\r\nh1 { color: teal; margin: 3px }\r\n',
    'css/late.css': 'h1 { font-style: italic }',
    'print.css': 'h1 { display: none }',
    'img/a (1).bmp': bitmap(12, 7),
    'own.ttf': font(),
  },
  scripts: {
    'index.html': `<!doctype html><script defer src="defer.js"></script><script src="one.js"></script>
      <script defer>console.log('inline', first, URL, document.body === null);
        document.addEventListener('DOMContentLoaded', () => console.log('ready'))</script>
      <body onload="for (const n of [1, 2]) console.log('load ' + n); console.log('done')">
      <script>document.write('<b>written</b>'); console.log(document.currentScript.parentNode.nodeName)</script>
      <script type="application/json" id="data">{"while": 1}</script>
      <script src="gone.js" onerror="console.log('no gone.js')"></script><script src="/two.js"></script>`,
    'one.js': `var first = 1; const URL = 'mine'; function Image() {} console.log('one')`,
    'two.js': `function strict() { 'use strict'
        return this === undefined }
      const place = (location) => { location = location + '!'; return { location }; };
      outer: for (let i = 0; i < 3; i++) do { continue outer } while (true)
      console.log(strict(), place('Oslo').location, data.textContent, eval('first + 1'), new Function('a', 'return a * 2')(4));
      console.log(String(function same(a) { while (a) { a--; } }), (() => 1).constructor === Function)`,
    'defer.js': `console.log('deferred', document.querySelector('b').textContent)`,
  },
  loader: {
    'index.html': `<!doctype html><p>Loaded by script</p>
      <script>window.library || document.write('<script src="fallback.js"><\\/script>')</script>
      <script type="module">${settled}
      const add = (name, fields) => settled(document.head.appendChild(Object.assign(document.createElement(name), fields)));
      console.log(library, await add('script', { src: 'plain.js' }), await add('script', { src: 'module.js', type: 'module' }));
      console.log(await add('link', { href: 'late.css', rel: 'stylesheet' })); console.log('done')</script>`,
    'fallback.js': 'var library = "local copy"',
    'plain.js': 'console.log(typeof this)',
    'module.js': 'import "./plain.js"',
    'late.css': 'p { color: olive }',
  },
  modules: {
    'index.html': `<!doctype html><script type="importmap">{"imports": {"tools/": "./lib/"}}</script>
      <output></output><script type="module" src="js/main.js"></script>`,
    'js/main.js': `import { even } from './even.js'; import { calls } from 'tools/count.js';
      import settings from '../settings.json' with { type: 'json' };
      console.log(even(10), calls, settings.name, new URL('x.png', import.meta.url).pathname);
      const lazy = await import('./lazy.js'); const name = 'ping';
      const { ping } = await import(\`./\${name}.js\`);
      document.querySelector('output').textContent = [lazy.calls, ping(3)].join(' ');
      await import('./' + 'none.js').catch((error) => console.log(error.name)); console.log('done');`,
    'js/even.js': `import { odd } from './odd.js'; import { count } from '../lib/count.js';
      export const even = (n) => (count(), n === 0 || odd(n - 1)); console.log('even');`,
    'js/odd.js': `import { even } from '/js/even.js'; export const odd = (n) => n !== 0 && even(n - 1); console.log('odd');`,
    'js/lazy.js': `export * from '../lib/count.js';`,
    'js/ping.js': `import { pong } from './pong.js'; export const ping = (n) => (n ? 'ping' + pong(n - 1) : '');`,
    'js/pong.js': `import { ping } from './ping.js'; export const pong = (n) => (n ? 'pong' + ping(n - 1) : '');`,
    'lib/count.js': `export let calls = 0; export function count() { calls++ } console.log('count');`,
    'settings.json': '{"name": "Zoë"}',
  },
  requests: {
    'index.html': `<!doctype html><ul></ul><script type="module">${settled}
      const response = await fetch('data/rows.json?page=1');
      document.querySelector('ul').innerHTML = (await response.json()).map((row) => '<li>' + row).join('');
      console.log(response.status, response.headers.get('content-type').split(';')[0], (await fetch('no.txt')).status);
      for (const path of ['data/é.txt', 'no.txt']) {
        const request = new XMLHttpRequest(); request.open('GET', path); request.setRequestHeader('accept', '*/*'); request.send();
        console.log(await settled(request), request.status, request.responseText);
      }
      const now = new XMLHttpRequest(); now.open('GET', 'data/now.txt', false); now.send(); console.log(now.responseText);
      new Worker('worker.js').onmessage = ({ data }) => console.log(data);</script>`,
    'data/rows.json': '["one", "two"]',
    'data/é.txt': 'accent',
    'data/now.txt': 'at once',
    'worker.js': 'postMessage("done")',
  },
  gallery: {
    'index.html': `<!doctype html><img id="plain" src="img/a.bmp"><img srcset="img/a.bmp 1x, img/h.bmp 2x">
      <picture><source media="(min-width: 10px)" srcset="img/b.bmp"><img src="img/a.bmp"></picture>
      <div id="list"></div><p id="styled"></p><p class="ruled"></p><script type="module">${loaded} ${settled}
      console.log([...document.images].map((image) => image.naturalWidth).join(), plain.getAttribute('src'), plain.src.endsWith('/img/a.bmp'));
      plain.src = 'img/' + 'c.bmp'; console.log(plain.complete, await settled(plain), plain.naturalWidth);
      list.innerHTML = '<img src="img/d.bmp">'; console.log(await settled(list.firstChild), list.innerHTML);
      const loose = new Image(); loose.setAttribute('src', 'img/e.bmp'); await Promise.all([loose.decode(), settled(loose)]);
      const pen = document.createElement('canvas').getContext('2d'); pen.drawImage(loose, 0, 0);
      console.log(pen.getImageData(0, 0, 1, 1).data[0]);
      loose.src = 'img/none.bmp'; console.log(await settled(loose));
      styled.style.content = 'url(img/f.bmp)';
      document.head.appendChild(document.createElement('style')).textContent = '.ruled { content: url(img/g.bmp) }';
      while (styled.offsetHeight !== 15 || styled.nextSibling.offsetHeight !== 16) await new Promise(requestAnimationFrame);
      console.log('done')</script>`,
    ...Object.fromEntries(
      [...'abcdefgh'].map((name, index) => [`img/${name}.bmp`, bitmap(10 + index, 10 + index)]),
    ),
  },
  shop: {
    'index.html': `<!doctype html><div id="products"></div><script>
      for (const name of ['a', 'b']) products.innerHTML += '<img src="' + name + '.bmp">';
      const badge = new Image(); badge.src = 'c.bmp'; products.append(badge.cloneNode());
      onload = () => { console.log([...document.images].map((image) => image.naturalWidth).join(), products.innerHTML); console.log('done') }</script>`,
    'a.bmp': bitmap(1, 1),
    'b.bmp': bitmap(2, 2),
    'c.bmp': bitmap(3, 3),
  },
  game: {
    'index.html': `<!doctype html><canvas id="board"></canvas><script>
      var bird = new Image(); bird.src = 'bird.bmp';
      window.onload = function () {
        var context = board.getContext('2d'); context.drawImage(bird, 0, 0);
        console.log(bird.width, context.getImageData(0, 0, 1, 1).data[0]);
      };
      window.onpageshow = function () { console.log('done') }</script>`,
    'bird.bmp': bitmap(5, 5),
  },
  calculator: {
    'index.html': `<!doctype html><form action="javascript:add()"><input name="amount" value="2"><button>Add</button></form><script>
      function add() { console.log(Number(document.forms[0].amount.value) + 1); console.log('done') }
      onload = () => document.querySelector('button').click()</script>`,
  },
  drawing: {
    'index.html': `<!doctype html><img src="shapes.svg"><svg width="90" height="90">
      <defs><linearGradient id="fade"/><circle id="dot" r="4"/></defs><rect width="5" height="5" fill="url(#fade)"/>
      <use href="#dot"/><use href="shapes.svg#box"/><image xlink:href="tile.bmp"/></svg>
      <script>onload = () => { for (const it of document.querySelectorAll('use, image')) console.log(it.getBBox().width); console.log('done') }</script>`,
    'shapes.svg':
      '<svg xmlns="http://www.w3.org/2000/svg" width="33" height="21"><rect id="box" width="17" height="9"/></svg>',
    'tile.bmp': bitmap(6, 6),
  },
  player: {
    'index.html': `<!doctype html><audio controls><source src="sounds/long.wav"></audio><script type="module">${settled}
      const player = document.querySelector('audio'); if (!player.readyState) await settled(player);
      const beep = new Audio('sounds/' + 'beep.wav');
      console.log(player.duration, await settled(beep), beep.duration, beep instanceof Audio); console.log('done')</script>`,
    'sounds/long.wav': sound(0.5),
    'sounds/beep.wav': sound(0.25),
  },
  form: {
    'index.html': `<!doctype html><form><input name="task" value="Milk" required><button>Add</button></form><ol></ol>
      <dialog open><form method="dialog"><button value="yes">Close</button></form></dialog><script src="app.js"></script>`,
    'app.js': `document.forms[0].addEventListener('submit', (event) => {
        event.preventDefault();
        localStorage.tasks = JSON.stringify([new FormData(event.target).get('task')]);
        document.querySelector('ol').insertAdjacentHTML('beforeend', '<li>' + JSON.parse(localStorage.getItem('tasks')));
      });
      document.querySelectorAll('button').forEach((button) => button.click());
      sessionStorage.setItem('n', 1); document.cookie = 'theme=dark; path=/';
      console.log(Object.keys(localStorage).join(), localStorage.length, localStorage.getItem('no'), typeof sessionStorage.n);
      console.log(document.cookie, document.querySelector('dialog').returnValue, crypto.randomUUID().length); console.log('done');`,
  },
  router: {
    'index.html': `<!doctype html><style>section:not(:target) { display: none }</style>
      <a href="#two">Two</a><section id="one">First</section><section id="two">Second</section>
      <script type="module">${loaded} await new Promise((resume) => setTimeout(resume));
      const next = (type) => new Promise((resume) => addEventListener(type, resume, { once: true }));
      history.pushState({ id: 7 }, '', '/items?id=7');
      console.log(location.pathname, new URLSearchParams(window.location.search).get('id'), history.state.id);
      location.hash = 'one'; await next('hashchange'); console.log(document.location.hash);
      history.back(); console.log((await next('popstate')).state.id); await next('hashchange');
      document.querySelector('a').click(); await next('hashchange'); console.log(location.hash); console.log('done')</script>`,
  },
  legacy: {
    'index.html': [
      ...Buffer.from(
        `<!DOCTYPE HTML PUBLIC "-//W3C//DTD HTML 4.01//EN"><HTML><HEAD><META http-equiv="Content-Type" content="text/html; charset=iso-8859-1"><BASE HREF="old/">\r
        <LINK REL=STYLESHEET HREF=wide.css></HEAD><BODY BGCOLOR=ivory><CENTER>Déjà vu</CENTER><IMG SRC=dot.bmp>\r
        <SCRIPT LANGUAGE="JavaScript"><!--\r
        console.log(document.compatMode, 'é'); onload = function () { console.log('done') }\r
        //--></SCRIPT>`,
        'latin1',
      ),
    ],
    'old/wide.css': [...Buffer.from('\uFEFFcenter { color: maroon; width: 120px }', 'utf16le')],
    'old/dot.bmp': bitmap(3, 3),
  },
  components: {
    'index.html': `<!doctype html><template><link rel="stylesheet" href="card.css"><img src="face.bmp"><slot></slot></template>
      <user-card>Ada</user-card><script type="module">${settled}
      customElements.define('user-card', class extends HTMLElement {
        #root = this.attachShadow({ mode: 'open' });
        connectedCallback() { this.#root.append(document.querySelector('template').content.cloneNode(true)) }
      });
      const [link, image] = document.querySelector('user-card').shadowRoot.children;
      console.log(...await Promise.all([settled(link), settled(image)]), image.naturalWidth); console.log('done')</script>`,
    'card.css': ':host { display: block; border: 2px solid navy }',
    'face.bmp': bitmap(9, 9),
  },
};
