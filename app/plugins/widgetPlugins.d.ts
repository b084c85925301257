declare const widgetPlugins: [packageName: string, options: object][];

export = widgetPlugins;
