import type { CategoryKey } from '../../categories';
import type { TermTable } from '../termMatcher';

export const onlineServices: TermTable<CategoryKey> = {
  groceries: `instacart, hellofresh, amazon fresh, getir, ^flink, zakaz.ua, самокат, samokat, яндекс лавка,
    yandex lavka, сбермаркет`,
  eatingOut: `uber eats, ubereats, deliveroo, doordash, grubhub, postmates, just eat, justeat, lieferando,
    wolt, glovo*, ifood, ^ifd, rappi, bolt food, pedidosya, яндекс еда, yandex eda, delivery club`,
  transport: `uber, lyft, ^bolt, cabify, freenow, free now, 99app, 99 pop, blablacar, flixbus, trainline,
    uklon, уклон, яндекс go, yandex go, ситимобил, делимобиль, easypark, paybyphone, ringgo, zipcar`,
  shopping: `amazon, amzn, ebay, etsy, aliexpress, temu, shein, zalando, asos, vinted, cdiscount,
    mercado livre, mercadolivre, mercado libre, mercadolibre, shopee, allegro, otto.de, rozetka, розетка,
    prom.ua, olx, ozon, озон, wildberries, вайлдберриз, lamoda, avito, авито, яндекс маркет, yandex market`,
  entertainment: `steampowered, steamgames, steam games, steam purchase, playstation, xbox, nintendo,
    epic games, roblox, twitch, ticketmaster, eventbrite, eventim, stubhub, ticketone, sympla, ingresso.com`,
  subscriptions: `netflix, spotify*, amazon prime, amzn prime, amazonprime, prime video, primevideo,
    amazon music, kindle unlimited, audible, disney plus, disneyplus, ^disney, hulu, hbo, paramount, dazn,
    deezer, crunchyroll, youtube*, google one, google storage, google play, google workspace, apple.com bill,
    apple music, apple tv, itunes, icloud, dropbox, adobe, microsoft, openai, chatgpt, github, patreon,
    substack, canva, 1password, nordvpn, namecheap, godaddy, nytimes, canal plus, globoplay, megogo, sweet.tv,
    кинопоиск, kinopoisk, яндекс плюс, yandex plus, okko.tv, game pass, uber one`,
  travel: `airbnb, ^booking, expedia, agoda, vrbo, trip.com, hostelworld, edreams, decolar, aviasales,
    getyourguide`,
  education: `udemy, coursera, duolingo, babbel, skillshare, preply, skyeng, skillbox`,
};
