// Polls the board and pages through what does not fit. Written for the old browsers of TVs:
// ES2015 syntax and XMLHttpRequest, which has a timeout without AbortController.
'use strict';

const POLL_INTERVAL_MS = 30000;
const REQUEST_TIMEOUT_MS = 15000;
// One lost poll is tolerated.
const STALE_AFTER_MS = 2 * POLL_INTERVAL_MS + REQUEST_TIMEOUT_MS;
const STALE_CHECK_INTERVAL_MS = 1000;
const PAGE_INTERVAL_MS = 10000;
const MIN_COLUMN_WIDTH_REM = 13;
// A card's text grows with its column, within limits.
const COLUMN_WIDTH_EM = 14.5;
const MIN_CARD_TEXT_REM = 0.85;
const MAX_CARD_TEXT_REM = 1.25;

let updatedAt;
let columnPageIndex = 0;
let orderPageIndex = 0;
let orderPageCount = 1;

function selectAll(parent, selector) {
  return Array.from(parent.querySelectorAll(selector));
}

function showPage(pages, pageIndex, pager) {
  pager.textContent = '';
  pages.forEach((elements, index) => {
    const isCurrent = index === pageIndex % pages.length;
    elements.forEach((element) => (element.hidden = !isCurrent));
    if (pages.length > 1) {
      pager.appendChild(document.createElement('i')).className = isCurrent ? 'current' : '';
    }
  });
}

function convertToRem(pixels) {
  return pixels / parseFloat(getComputedStyle(document.documentElement).fontSize);
}

/** If the columns exceed the screen's width, drops the empty ones and splits the rest evenly. */
function paginateColumns(allColumns) {
  const capacity = Math.floor(convertToRem(window.innerWidth) / MIN_COLUMN_WIDTH_REM) || 1;
  const columns = allColumns.filter(
    (column) => allColumns.length <= capacity || column.querySelector('.order')
  );
  const pages = Array.from({ length: Math.ceil(columns.length / capacity) }, () => []);
  columns.forEach((column, index) => {
    pages[Math.floor((index * pages.length) / columns.length)].push(column);
  });
  return pages;
}

/** Splits a list's orders into pages that fit its height, in compact form if one is too few. */
function paginateOrders(list) {
  const orders = selectAll(list, '.order');
  orders.forEach((order) => (order.hidden = false));
  list.classList.remove('compact');
  list.classList.toggle('compact', list.scrollHeight > list.clientHeight);

  const pages = [];
  let pageTop = -Infinity;
  orders.forEach((order) => {
    if (order.offsetTop + order.offsetHeight - pageTop > list.clientHeight) {
      pages.push([]);
      pageTop = order.offsetTop;
    }
    pages[pages.length - 1].push(order);
  });
  return pages;
}

function layOutBoard() {
  const columns = selectAll(document, '.column');
  if (columns.length === 0) return;

  columns.forEach((column) => (column.hidden = true));
  showPage(paginateColumns(columns), columnPageIndex, document.getElementById('column-pager'));
  orderPageCount = 1;
  selectAll(document, '.column:not([hidden])').forEach((column) => {
    const textRem = Math.max(convertToRem(column.clientWidth) / COLUMN_WIDTH_EM, MIN_CARD_TEXT_REM);
    column.style.fontSize = `${Math.min(textRem, MAX_CARD_TEXT_REM)}rem`;
    const pages = paginateOrders(column.querySelector('.orders'));
    showPage(pages, orderPageIndex, column.querySelector('.pager'));
    orderPageCount = Math.max(orderPageCount, pages.length);
  });
}

/** Shows the next orders of the visible columns and, after their last, the next columns. */
function advancePage() {
  orderPageIndex += 1;
  if (orderPageIndex >= orderPageCount) {
    orderPageIndex = 0;
    columnPageIndex += 1;
  }
  layOutBoard();
}

/** Compares clock times, since timers stop while a TV is on standby. */
function updateStaleNotice() {
  document.body.classList.toggle('stale', Date.now() - updatedAt > STALE_AFTER_MS);
}

function showFreshBoard() {
  updatedAt = Date.now();
  updateStaleNotice();
  layOutBoard();
}

/** Ignores any other page, such as a proxy's error, so the last data stays on the screen. */
function applyPage(page) {
  if (page.getElementById('board')) {
    document.body.replaceChild(page.getElementById('board'), document.getElementById('board'));
    showFreshBoard();
  } else if (page.getElementById('code-form')) {
    location.replace('/tv');
  }
}

function pollBoard() {
  const request = new XMLHttpRequest();
  request.open('GET', '/board');
  request.responseType = 'document';
  request.timeout = REQUEST_TIMEOUT_MS;
  request.onload = () => request.response && applyPage(request.response);
  request.send();
}

showFreshBoard();
setInterval(pollBoard, POLL_INTERVAL_MS);
setInterval(updateStaleNotice, STALE_CHECK_INTERVAL_MS);
setInterval(advancePage, PAGE_INTERVAL_MS);
window.addEventListener('online', pollBoard);
window.addEventListener('resize', layOutBoard);
