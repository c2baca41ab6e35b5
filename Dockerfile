FROM node:24-bookworm-slim AS build
WORKDIR /wayword
COPY . .
RUN npm ci && npm run build
RUN npm ci --omit=dev --workspace @wayword/api

FROM node:24-bookworm-slim
WORKDIR /wayword
COPY --from=build /wayword/package.json ./
COPY --from=build /wayword/node_modules node_modules
COPY --from=build /wayword/services/api services/api
COPY --from=build /wayword/apps/mobile/dist apps/mobile/dist
RUN install --directory --owner=node --group=node .data .data/media
USER node
ENV NODE_ENV=production
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/readyz`).then((response) => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--max-old-space-size=1024", "services/api/dist/main.js"]
